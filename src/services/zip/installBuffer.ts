import { Buffer } from "buffer";

// jszip accepts stream inputs only if a global Buffer exists when it loads. React Native has none.
globalThis.Buffer ??= Buffer;
