import type { CoreStores } from './coreStores';
import { removeById } from '../domain/collections';
import { createPhoto } from '../domain/recordFactories';
import type { Photo } from '../domain/records';
import { getPhotoErrorMessage } from '../lib/photos/getPhotoErrorMessage';
import type { PendingPhoto } from '../lib/photos/photoFiles';
import { createSerialQueue } from '../lib/tasks/serialQueue';

/** The stored identity of an `ImportTarget`. */
interface TargetKey {
  /** A `draft` is a session in progress, in the journal. A `form` holds its photos until Save. */
  targetType: 'draft' | 'form';
  sessionId: string;
}

/** What picked images are added to. */
export interface ImportTarget extends TargetKey {
  /** Called before the picker opens, because Android may kill the app behind it. */
  storeTarget(): void;
  /** Returns the picked URIs that the target has room for. */
  limitUris?(sourceUris: string[]): string[];
  /** The file of `photo` exists by now. Returns `false` if the target does not. */
  attachPhoto(photo: Photo): boolean;
}

type PhotoImport = PendingPhoto & TargetKey;

export interface PhotoImportState {
  imports: PhotoImport[];
  /** The target for which the camera or library is open. */
  pickerTarget: TargetKey | null;
}

export function isSameTarget(left: TargetKey, right: TargetKey | null): boolean {
  return left.targetType === right?.targetType && left.sessionId === right.sessionId;
}

/** Opens one picker at a time and encodes its images. The state is stored, so an import continues after a kill. */
export function createPhotoImportQueue({ services, storageStore, photoFileStore, toastStore }: CoreStores) {
  const state = storageStore.createDeviceState<PhotoImportState>('photoImports', { imports: [], pickerTarget: null });
  // One image is decoded at a time, which bounds memory for any selection size.
  const runSerially = createSerialQueue();
  // Unlike pickerTarget, this is false after a restart.
  let isPickerOpen = false;

  const getImports = () => state.getState().imports;
  const isQueued = (photoId: string) => getImports().some(({ id }) => id === photoId);

  async function runImport(target: ImportTarget, { id, sourceUri, sessionId }: PhotoImport): Promise<boolean> {
    if (!isQueued(id)) return true;
    try {
      const size = await photoFileStore.writePhoto({ id, sourceUri });
      const isAttached = isQueued(id) && target.attachPhoto(createPhoto({ ...size, id, sessionId, order: 0 }));
      if (!isAttached) await photoFileStore.removePhotos([id]);
      return true;
    } catch (error) {
      toastStore.showError(getPhotoErrorMessage(error));
      return false;
    } finally {
      state.setState({ imports: removeById(getImports(), id) });
    }
  }

  async function runImports(target: ImportTarget, imports: PhotoImport[]): Promise<boolean> {
    const results = await Promise.all(imports.map((photoImport) => runSerially(() => runImport(target, photoImport))));
    return results.every(Boolean);
  }

  async function openPicker(target: ImportTarget, pickUris: () => Promise<string[]>): Promise<string[]> {
    isPickerOpen = true;
    target.storeTarget();
    state.setState({ pickerTarget: { targetType: target.targetType, sessionId: target.sessionId } });
    await storageStore.flushWrites();
    try {
      return await pickUris();
    } catch (error) {
      toastStore.showError(getPhotoErrorMessage(error));
      return [];
    } finally {
      isPickerOpen = false;
    }
  }

  /** Adds the images that `pickUris` returns. Resolves to `false` if one failed, which the user is told. */
  async function importPhotos(target: ImportTarget, pickUris: () => Promise<string[]>): Promise<boolean> {
    // A double tap would open a second picker.
    if (isPickerOpen) return true;
    const pickedUris = await openPicker(target, pickUris);
    const isCancelled = state.getState().pickerTarget === null;
    if (isCancelled) return true;

    const { targetType, sessionId } = target;
    const sourceUris = target.limitUris?.(pickedUris) ?? pickedUris;
    const newImports = sourceUris.map((sourceUri) => ({ id: services.createId(), sourceUri, targetType, sessionId }));
    state.setState({ imports: [...getImports(), ...newImports], pickerTarget: null });
    return runImports(target, newImports);
  }

  /** Completes what a kill interrupted for `target`: its imports, then its picker. Resolves as `importPhotos` does. */
  async function resumeImports(target: ImportTarget): Promise<boolean> {
    const imports = getImports().filter((photoImport) => isSameTarget(target, photoImport));
    const tasks = [runImports(target, imports)];
    if (isSameTarget(target, state.getState().pickerTarget))
      tasks.push(importPhotos(target, () => services.photoPicker.getPendingPhotos()));
    return (await Promise.all(tasks)).every(Boolean);
  }

  /** Drops the imports of `target` and the result of its open picker. They leave no file. */
  function cancelImports(target: ImportTarget): void {
    const imports = getImports().filter((photoImport) => !isSameTarget(target, photoImport));
    if (imports.length < getImports().length) state.setState({ imports });
    if (isSameTarget(target, state.getState().pickerTarget)) state.setState({ pickerTarget: null });
  }

  return { state, importPhotos, resumeImports, cancelImports };
}
