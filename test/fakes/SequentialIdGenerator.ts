import type { IdGenerator } from '../../src/utils/IdGenerator';

export class SequentialIdGenerator implements IdGenerator {
  private idCount = 0;

  constructor(private readonly prefix = 'id') {}

  createId(): string {
    this.idCount += 1;
    return `${this.prefix}-${this.idCount}`;
  }
}
