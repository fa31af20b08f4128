import * as dayActions from './dayActions';
import { confirmImport } from './import/confirmImport';
import * as fileActions from './import/fileActions';
import * as previewActions from './import/previewActions';
import * as readingActions from './import/readingActions';

export const revisionActions = { ...dayActions, ...fileActions, ...readingActions, ...previewActions, confirmImport };
