/** Many times the largest kit, so that passers-by do not push a clicker in use out. */
export const REMEMBERED_DEVICES = 4096;

/** One value for each device. When it is full, the device set longest ago is forgotten. */
export class DeviceMemory<Value> {
  private readonly values = new Map<string, Value>();

  get(id: string): Value | undefined {
    return this.values.get(id);
  }

  set(id: string, value: Value): void {
    // A Map keeps its keys in the order they were added, so this moves the device to the end.
    this.values.delete(id);
    this.values.set(id, value);
    if (this.values.size <= REMEMBERED_DEVICES) return;

    const [oldest] = this.values.keys();
    if (oldest !== undefined) this.values.delete(oldest);
  }
}
