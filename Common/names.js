export const API_PREFIX = '/api/v1';

export const EVENTS = {
  messageSend: 'message.send',
  messageNew: 'message.new',
  threadReadonly: 'thread.readonly',
  screenshotNew: 'screenshot.new',
  notificationNew: 'notification.new',
  syncHint: 'sync.hint',
};

export const HINT_TOPICS = ['posts', 'people', 'chats'];

export const NOTIFICATION_KINDS = ['request', 'accept', 'share', 'message', 'screenshot'];

export const ITEM_KINDS = ['text', 'photo', 'video', 'voice'];

export const TEXT_COLORS = [
  'ember',
  'plum',
  'iris',
  'sea',
  'lagoon',
  'moss',
  'slate',
  'peach',
  'honey',
  'mint',
  'sky',
  'paper',
];

export const APP_SCHEME = 'alcove';
