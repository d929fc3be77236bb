import { CodedError } from '../utils/CodedError';

export class StorageError extends CodedError<'newerFormat' | 'valueTooLarge'> {}
