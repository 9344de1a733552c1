import type {Connectivity} from '../../../src/adapters/Connectivity';
import {createEmitter} from '../../../src/adapters/createEmitter';

export class InMemoryConnectivity implements Connectivity {
  private isConnected = true;
  private readonly emitter = createEmitter<boolean>();

  connect(): void {
    this.isConnected = true;
    this.emitter.emit(true);
  }

  disconnect(): void {
    this.isConnected = false;
    this.emitter.emit(false);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.emitter.subscribe(listener);
  }
}
