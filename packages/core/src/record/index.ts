export * from './entities';
export * from './fields';
export * from './lineage';
export * from './payment';
export * from './refusal';
export * from './version';
export * from './write';
