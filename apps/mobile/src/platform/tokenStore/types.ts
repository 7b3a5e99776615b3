export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  onChangeInAnotherTab?(listener: (token: string | null) => void): void;
}
