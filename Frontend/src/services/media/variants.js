export * from '../../utils/itemFiles.js';
