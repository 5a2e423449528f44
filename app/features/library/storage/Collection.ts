import type { ProfileStorage } from './ProfileStorage';

export interface CollectionEntry<Item> {
  item: Item;
  /** What the server has not acknowledged yet. */
  pending: 'upload' | 'deletion' | null;
}

/** Small items, each under its own key, with a list of their ids and a list of the pending ones. */
export class Collection<Item extends { id: string }> {
  constructor(
    private readonly storage: ProfileStorage,
    private readonly name: string,
    private readonly onChange: (hasPendingWork: boolean) => void,
  ) {}

  get(id: string): Promise<CollectionEntry<Item> | null> {
    return this.storage.read(this.getItemKey(id));
  }

  /** Includes the entries that await deletion. */
  listEntries(): Promise<CollectionEntry<Item>[]> {
    return this.readEntries('ids');
  }

  async listItems(): Promise<Item[]> {
    return (await this.listEntries()).filter(({ pending }) => pending !== 'deletion').map(({ item }) => item);
  }

  async listPending(): Promise<CollectionEntry<Item>[]> {
    return (await this.readEntries('pendingIds')).filter(({ pending }) => pending !== null);
  }

  put(entry: CollectionEntry<Item>): Promise<void> {
    return this.update(entry.item.id, () => entry);
  }

  /** With `isShared` the entry is hidden and kept until the server confirms; otherwise it is removed. */
  markDeleted(id: string, isShared: boolean): Promise<void> {
    return this.update(id, (entry) => (entry && isShared ? { ...entry, pending: 'deletion' } : null));
  }

  /** `change` returns the entry to store, or null to remove it. */
  update(
    id: string,
    change: (entry: CollectionEntry<Item> | null) => CollectionEntry<Item> | null,
  ): Promise<void> {
    return this.storage.runExclusive(async () => {
      const previous = await this.get(id);
      const entry = change(previous);
      if (entry === previous) return;
      // An id is listed before its entry is written and unlisted after, so an interruption hides no entry.
      if (entry) await this.setListed('ids', id, true);
      if (entry?.pending) await this.setListed('pendingIds', id, true);
      await (entry
        ? this.storage.write(this.getItemKey(id), entry)
        : this.storage.remove([this.getItemKey(id)]));
      if (!entry?.pending) await this.setListed('pendingIds', id, false);
      if (!entry) await this.setListed('ids', id, false);
      this.onChange(Boolean(entry?.pending));
    });
  }

  private getItemKey(id: string): string {
    return `${this.name}/items/${id}`;
  }

  private async readIds(listName: string): Promise<string[]> {
    return (await this.storage.read<string[]>(`${this.name}/${listName}`)) ?? [];
  }

  private async readEntries(listName: string): Promise<CollectionEntry<Item>[]> {
    const keys = (await this.readIds(listName)).map((id) => this.getItemKey(id));
    return (await this.storage.readMany<CollectionEntry<Item>>(keys)).filter((entry) => entry !== null);
  }

  private async setListed(listName: string, id: string, isListed: boolean): Promise<void> {
    const ids = await this.readIds(listName);
    if (ids.includes(id) === isListed) return;
    await this.storage.write(
      `${this.name}/${listName}`,
      isListed ? [...ids, id] : ids.filter((other) => other !== id),
    );
  }
}
