import { v4 as createUuid } from 'uuid';

export interface IdGenerator {
  createId(): string;
}

export const uuidGenerator: IdGenerator = { createId: () => createUuid() };
