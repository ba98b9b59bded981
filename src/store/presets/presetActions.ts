import PQueue from 'p-queue';

import { formatCount } from '@/domain/formatCount';
import { createCopyName, trimDetails } from '@/domain/presets/details';
import {
  MAX_PRESET_COUNT,
  type PresetDetails,
  type PresetProgram,
  sortByNewestUpdate,
  type Tuning,
} from '@/domain/presets/preset';

import { readPresets, removeAllPresets, removePreset, writePreset } from './presetStorage';
import { selectIsFull, selectPreset } from './presetStore';
import type { ActionContext } from '../stores';

export type PresetActions = ReturnType<typeof createPresetActions>;

export function createPresetActions({
  services,
  presetStore,
  sessionStore,
  showToast,
}: ActionContext) {
  const { storage } = services;
  /** Serializes storage access, so that operations complete in the order requested. */
  const storageQueue = new PQueue({ concurrency: 1 });

  function setWriteFailed(presetId: string, hasWriteFailed: boolean) {
    const otherIds = presetStore.getState().failedWriteIds.filter((id) => id !== presetId);
    presetStore.setState({ failedWriteIds: hasWriteFailed ? [...otherIds, presetId] : otherIds });
  }

  function listOtherPresets(presetId: string) {
    return presetStore.getState().presets.filter(({ id }) => id !== presetId);
  }

  async function loadPresets() {
    presetStore.setState({ loadStatus: 'loading' });
    try {
      const stored = await storageQueue.add(() => readPresets(storage));
      // A preset in memory is at least as new as its record.
      const presets = [...stored.presets, ...presetStore.getState().presets];
      const presetsById = new Map(presets.map((preset) => [preset.id, preset]));
      presetStore.setState({
        ...stored,
        presets: sortByNewestUpdate([...presetsById.values()]),
        loadStatus: 'loaded',
      });
    } catch {
      presetStore.setState({ loadStatus: 'failed' });
    }
  }

  /** Updates memory at once. Resolves with whether the record was also written to storage. */
  async function storePreset(preset: PresetProgram): Promise<boolean> {
    presetStore.setState({ presets: sortByNewestUpdate([preset, ...listOtherPresets(preset.id)]) });
    try {
      await storageQueue.add(() => writePreset(storage, preset));
      setWriteFailed(preset.id, false);
      return true;
    } catch {
      setWriteFailed(preset.id, true);
      showToast(
        'error',
        `“${preset.name}” isn’t saved. Free up space on the tablet, then retry in Presets.`,
      );
      return false;
    }
  }

  /** Returns whether another preset fits, and tells the user if not. */
  function checkCapacity(): boolean {
    if (!selectIsFull(presetStore.getState())) return true;
    const limit = formatCount(MAX_PRESET_COUNT, 'preset');
    showToast('error', `Faceplate holds up to ${limit}. Delete one to make room.`);
    return false;
  }

  /** Returns a new preset without storing it, or null at the preset limit. */
  function createPreset(details: PresetDetails, tuning: Tuning): PresetProgram | null {
    if (!checkCapacity()) return null;
    const now = new Date().toISOString();
    const id = services.crypto.createUuid();
    const { ampModel, settings, eqCurve, inputs } = tuning;
    const { name, notes } = trimDetails(details);
    return { id, name, notes, ampModel, settings, eqCurve, inputs, createdAt: now, updatedAt: now };
  }

  async function updatePreset(presetId: string, changes: PresetDetails | Tuning) {
    const preset = selectPreset(presetStore.getState(), presetId);
    if (!preset) return false;
    return storePreset({ ...preset, ...changes, updatedAt: new Date().toISOString() });
  }

  function renamePreset(presetId: string, details: PresetDetails) {
    return updatePreset(presetId, trimDetails(details));
  }

  async function duplicatePreset(original: PresetProgram): Promise<PresetProgram | null> {
    const name = createCopyName(original.name, presetStore.getState().presets);
    const copy = createPreset({ name, notes: original.notes }, original);
    if (copy) await storePreset(copy);
    return copy;
  }

  async function deletePreset({ id, name }: PresetProgram) {
    try {
      await storageQueue.add(() => removePreset(storage, id));
    } catch {
      showToast('error', `“${name}” couldn’t be deleted. Try again.`);
      return;
    }
    presetStore.setState({ presets: listOtherPresets(id) });
    setWriteFailed(id, false);
    if (sessionStore.getState().activePresetId === id) {
      sessionStore.setState({ activePresetId: null });
    }
  }

  /** Also deletes unreadable records. Rejects if the storage fails. */
  async function deleteAllPresets() {
    await storageQueue.add(() => removeAllPresets(storage));
    presetStore.setState({ ...presetStore.getInitialState(), loadStatus: 'loaded' });
    sessionStore.setState({ activePresetId: null });
  }

  return {
    loadPresets,
    checkCapacity,
    createPreset,
    storePreset,
    updatePreset,
    renamePreset,
    duplicatePreset,
    deletePreset,
    deleteAllPresets,
  };
}
