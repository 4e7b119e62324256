export * from './sample-files';
export * from './samples';
