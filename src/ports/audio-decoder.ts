export type AudioDecoder = object;
