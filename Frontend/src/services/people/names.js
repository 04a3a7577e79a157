export * from '../../utils/names.js';
