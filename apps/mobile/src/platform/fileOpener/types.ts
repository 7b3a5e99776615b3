/** Hands a file to the device's own viewer, or saves it. Call it in the tap that asks for it. */
export type OpenFile = (url: Promise<string>, as: 'view' | 'download') => Promise<void>;
