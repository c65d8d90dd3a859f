/** A folder of the app's own, apart from the store's file. */
export interface SnapshotFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  /** Makes the file if there is none. A failure or a kill may leave a part of the text. */
  append(name: string, text: string): Promise<void>;
  /** Happens whole or not at all. */
  rename(name: string, newName: string): Promise<void>;
  remove(name: string): Promise<void>;
}
