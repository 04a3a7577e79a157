export * from './checks.js';
export * from './client.js';
export * from './database.js';
export * from './mailbox.js';
export * from './members.js';
export * from './server.js';
