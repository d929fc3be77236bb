import { CodedError } from '../../utils/CodedError';

/** The file is not an MP4 or MOV video, or is an incomplete or corrupt one. */
export class ContainerError extends CodedError<'notVideo' | 'damaged'> {}
