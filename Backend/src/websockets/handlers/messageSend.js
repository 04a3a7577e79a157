import { EVENTS } from '@alcove/common/names.js';
import { readMessageText } from '@alcove/common/text.js';
import { z } from 'zod';
import { typed, uuid } from '../../api/schemas.js';

/** Far above the limit in characters, so that a long paste is refused with its count. */
const MAX_TYPED_UNITS = 64_000;

export default {
  event: EVENTS.messageSend,
  schema: z.object({
    id: z.string().regex(/^[\w.:-]{1,64}$/),
    threadId: uuid,
    text: typed(readMessageText, MAX_TYPED_UNITS),
  }),
  perMinute: 1200,
  handle: ({ services }, { memberId }, message) => services.messages.send(memberId, message),
};
