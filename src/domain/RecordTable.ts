import { appendToGroup, groupBy } from './collections';

interface TableOptions<Row> {
  getParentId: (record: Row) => string;
  isVisible: (record: Row) => boolean;
  /** Without it, children keep their insertion order. */
  compareRecords?: (left: Row, right: Row) => number;
}

const NO_RECORDS: readonly never[] = [];

/** One collection, indexed by id and by parent id. Each index is built on first use, so launch builds only those it reads. */
export class RecordTable<Row extends { id: string }> {
  private idIndex: Map<string, Row> | null = null;
  private parentIndex: Map<string, Row[]> | null = null;
  private readonly childListCache = new Map<string, readonly Row[]>();

  constructor(
    private readonly initialRecords: readonly Row[],
    private readonly options: TableOptions<Row>,
  ) {}

  getRecord(id: string): Row | undefined {
    return this.getIdIndex().get(id);
  }

  getRecords(): Iterable<Row> {
    return this.getIdIndex().values();
  }

  /** Returns the visible children of `parentId`, sorted. The list keeps its identity until it is invalidated. */
  getChildren(parentId: string): readonly Row[] {
    const cachedChildren = this.childListCache.get(parentId);
    if (cachedChildren !== undefined) return cachedChildren;

    const children = this.getParentIndex().get(parentId)?.filter(this.options.isVisible);
    if (children === undefined) return NO_RECORDS;
    if (this.options.compareRecords) children.sort(this.options.compareRecords);
    this.childListCache.set(parentId, children);
    return children;
  }

  invalidateChildren(parentId: string): void {
    this.childListCache.delete(parentId);
  }

  putRecord(record: Row): void {
    const parentIndex = this.getParentIndex();
    const parentId = this.options.getParentId(record);
    const previousRecord = this.getRecord(record.id);
    this.getIdIndex().set(record.id, record);
    this.invalidateChildren(parentId);

    if (previousRecord === undefined) {
      appendToGroup(parentIndex, parentId, record);
      return;
    }

    const previousParentId = this.options.getParentId(previousRecord);
    const previousSiblings = parentIndex.get(previousParentId) ?? [];
    const previousIndex = previousSiblings.indexOf(previousRecord);
    if (previousParentId === parentId) {
      previousSiblings[previousIndex] = record;
    } else {
      previousSiblings.splice(previousIndex, 1);
      this.invalidateChildren(previousParentId);
      appendToGroup(parentIndex, parentId, record);
    }
  }

  private getIdIndex(): Map<string, Row> {
    if (this.idIndex === null) {
      const idIndex = new Map<string, Row>();
      this.initialRecords.forEach((record) => idIndex.set(record.id, record));
      this.idIndex = idIndex;
    }
    return this.idIndex;
  }

  private getParentIndex(): Map<string, Row[]> {
    this.parentIndex ??= groupBy(this.initialRecords, this.options.getParentId);
    return this.parentIndex;
  }
}
