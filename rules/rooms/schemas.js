import {
  createTextSchema,
  idSchema,
  memberIdsSchema,
  nameInputSchema,
  pageQuerySchema,
  yup,
} from '../schemas.js';
import { EMOTICONS } from './emoticons.js';
import { MAX_ICE_CANDIDATE_LENGTH, MAX_MESSAGE_LENGTH, MAX_SDP_LENGTH } from './limits.js';

const sequenceSchema = yup.number().integer().min(0).max(Number.MAX_SAFE_INTEGER);

export const roomSchema = nameInputSchema.shape({
  id: idSchema,
  memberIds: memberIdsSchema.default(() => []),
});

export const addedMembersSchema = yup.object({
  memberIds: memberIdsSchema.required().min(1, 'Add at least one person'),
});

export const messageSchema = yup.object({
  id: idSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH)
    .default('')
    .test(
      'content',
      'Write a message',
      (text, { parent }) => /\S/.test(text) || Boolean(parent.emoticonId || parent.attachmentId),
    ),
  emoticonId: yup.string().oneOf(Object.keys(EMOTICONS)).nullable().default(null),
  mentionIds: memberIdsSchema.default(() => []),
  attachmentId: idSchema.nullable().default(null),
});

export const socketMessageSchema = messageSchema.shape({ roomId: idSchema.required() });

export const messageQuerySchema = pageQuerySchema.shape({
  after: sequenceSchema,
  around: idSchema,
});

export const readPositionSchema = yup.object({ sequence: sequenceSchema });

export const mediaStateSchema = yup.object({
  roomId: idSchema.required(),
  isMuted: yup.boolean().default(false),
  isCameraOn: yup.boolean().default(true),
});

export const meetingLeaveSchema = yup.object({ roomId: idSchema });

const descriptionSchema = yup.object({
  type: yup.string().oneOf(['offer', 'answer']).required(),
  sdp: yup.string().max(MAX_SDP_LENGTH).required(),
});

const candidateSchema = yup.object({
  candidate: yup.string().max(MAX_ICE_CANDIDATE_LENGTH).defined(),
  sdpMid: yup.string().max(MAX_ICE_CANDIDATE_LENGTH).nullable(),
  sdpMLineIndex: yup.number().integer().min(0).nullable(),
});

export const signalSchema = yup
  .object({
    toPeerId: idSchema.required(),
    description: descriptionSchema.default(undefined),
    candidate: candidateSchema.default(undefined),
  })
  .test(
    'payload',
    'Send either description or candidate',
    ({ description, candidate }) => Boolean(description) !== Boolean(candidate),
  );
