import type {FileDescriptor, FileScope} from '../../src/adapters/FileStore';

export function buildFileKey(
  scope: FileScope,
  descriptor: FileDescriptor,
): string {
  return `${scope.userId}/${scope.clubId}/${descriptor.id}`;
}
