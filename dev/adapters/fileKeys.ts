import type {
  FileCategory,
  FileDescriptor,
  FileScope,
} from '../../src/adapters/FileStore';

function buildKeyPrefix(scope: FileScope, category: FileCategory): string {
  return `${scope.userId}/${scope.clubId}/${category}/`;
}

export function buildFileKey(
  scope: FileScope,
  descriptor: FileDescriptor,
): string {
  return buildKeyPrefix(scope, descriptor.category) + descriptor.id;
}

/** Selects from `keys` the ones that `FileStore.pruneFiles` deletes. */
export function selectKeysToPrune(
  keys: string[],
  scope: FileScope,
  category: FileCategory,
  retainedIds: string[],
): string[] {
  const prefix = buildKeyPrefix(scope, category);
  return keys.filter(
    key =>
      key.startsWith(prefix) && !retainedIds.includes(key.slice(prefix.length)),
  );
}
