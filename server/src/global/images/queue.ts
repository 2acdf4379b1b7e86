import pLimit from 'p-limit';

/** Decoding two at a time bounds the memory, and leaves threads free for passwords and files. */
export const inImageQueue = pLimit(2);
