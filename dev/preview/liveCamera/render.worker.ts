import { expose } from 'comlink';
import { renderFrameContent } from './frameContent';

expose(renderFrameContent);
