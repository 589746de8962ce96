import type { ClipFiles } from '@/types/clipFiles';

export interface FakeClipFiles extends ClipFiles {
  state: {
    /** The URIs of the temporary recordings. */
    recordingUris: string[];
    clips: { accountId: string; clipName: string; uri: string }[];
  };
}

export function createFakeClipFiles(): FakeClipFiles {
  const state: FakeClipFiles['state'] = { recordingUris: [], clips: [] };
  const findClip = (accountId: string, clipName: string): { uri: string } | undefined =>
    state.clips.find((clip) => clip.accountId === accountId && clip.clipName === clipName);

  return {
    state,
    async saveClip(accountId, uri) {
      const clipName = `${Math.random().toString(36).slice(2)}.mp4`;
      state.recordingUris = state.recordingUris.filter((recordingUri) => recordingUri !== uri);
      state.clips.push({ accountId, clipName, uri });
      return clipName;
    },
    getClipUri: (accountId, clipName) => findClip(accountId, clipName)?.uri ?? null,
    deleteClip(accountId, clipName) {
      const deletedClip = findClip(accountId, clipName);
      state.clips = state.clips.filter((clip) => clip !== deletedClip);
    },
    deleteAccountClips(accountId) {
      state.clips = state.clips.filter((clip) => clip.accountId !== accountId);
    },
    deleteRecordings() {
      state.recordingUris = [];
    },
  };
}
