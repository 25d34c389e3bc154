import { expose } from 'comlink';
import { renderShot } from './shots';

expose(renderShot);
