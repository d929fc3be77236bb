import { CodedError } from '../../utils/CodedError';

export type ContainerErrorCode = 'notVideo' | 'damaged';

/** The file is not an MP4 or MOV video, or is an incomplete or corrupt one. */
export class ContainerError extends CodedError<ContainerErrorCode> {}
