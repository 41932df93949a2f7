/** Files by key. A key is a relative path such as `photos/<id>.jpg`. */
export abstract class FileStorage {
  /** Stores the whole content or, on failure, nothing. */
  abstract writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns undefined when no file has the key. */
  abstract readFile(key: string): Promise<Buffer | undefined>;
  /** Succeeds when no file has the key. */
  abstract deleteFile(key: string): Promise<void>;
  /** Returns the names in the directory `key`, or none when it does not exist. */
  abstract listDirectory(key: string): Promise<string[]>;
  /** Deletes every file under `key`. Succeeds when there is none. */
  abstract deleteDirectory(key: string): Promise<void>;
  /** Deletes the remains of writes that a crash interrupted before cutoffTime. */
  abstract deleteIncompleteFiles(cutoffTime: Date): Promise<void>;
}
