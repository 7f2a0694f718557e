import { ensureBuilt } from './prepare-clone.mjs';

// npm runs this after an install, before packing, and when installing from a git URL.
ensureBuilt();
