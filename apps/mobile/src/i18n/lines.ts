/** A few short facts on one line. Those that do not apply are left out. */
export function inOneLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
