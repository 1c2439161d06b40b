export {expect} from '@playwright/test';

export {failRequests, findSeedPlace, stallRequests} from './api';
export {captureState} from './captureState';
export {test} from './fixtures';
export {openApp, setPosition} from './openApp';
