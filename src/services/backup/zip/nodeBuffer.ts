import { Buffer } from 'buffer';

// jszip takes a stream as a file's content only if this global exists when it loads.
globalThis.Buffer ??= Buffer;
