import {createEmitter} from '../adapters/createEmitter';
import type {PushMessage} from '../adapters/PushChannel';

const pushEmitter = createEmitter<PushMessage>();

export const subscribeToPushMessages = pushEmitter.subscribe;
