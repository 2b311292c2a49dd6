#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// The folder that `bottle` runs in may have a tsconfig.json that has nothing to do with us.
register({ tsconfig: false });
await import('../backend/cli.ts');
