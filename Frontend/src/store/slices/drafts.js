import { areaSlice, triggerOnly } from '../areaSlice.js';

export const {
  useDraftQuery,
  useRecordingQuery,
  useTakePhotoMutation,
  usePickMediaMutation,
  useRecordVideoMutation,
  useRecordVoiceMutation,
  useFinishCapturingMutation,
  useMoveDraftItemMutation,
  useRemoveDraftItemMutation,
  useRetryDraftMutation,
  useDiscardDraftMutation,
  useSaveDraftMutation,
} = areaSlice((build) => ({
  draft: build.live(['drafts'], ({ drafts }) => drafts.read()),
  recording: build.live(['recording'], ({ drafts }) => drafts.progress()),
  setDraftText: build.action(({ drafts }, text) => drafts.setText(text)),
  takePhoto: build.action(({ drafts }, camera) => drafts.takePhoto(camera)),
  pickMedia: build.action(({ drafts }, from) => drafts.pick(from)),
  recordVideo: build.action(({ drafts }, camera) => drafts.recordVideo(camera)),
  recordVoice: build.action(({ drafts }) => drafts.recordVoice()),
  // The screen also calls this as it closes, which may be because the session has ended.
  finishCapturing: build.action((account) => account?.drafts.finishCapturing()),
  moveDraftItem: build.action(({ drafts }, step) => drafts.move(step)),
  removeDraftItem: build.action(({ drafts }, id) => drafts.remove(id)),
  retryDraft: build.action(({ drafts }) => drafts.retry()),
  discardDraft: build.action(({ drafts }) => drafts.discard()),
  saveDraft: build.action(({ drafts }) => drafts.save()),
}));

export const useSetDraftTextMutation = triggerOnly('setDraftText');
