import { expose } from 'comlink';
import { runAnalysisTask } from '../../src/analysis';

expose(runAnalysisTask);
