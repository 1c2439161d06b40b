export {expect} from '@playwright/test';

export {failRequests, findSeedPlace, stallRequests} from './api';
export {captureState} from './captureState';
export {test} from './fixtures';
export {addVirtualAuthenticator, TEST_PASSWORD} from './logins';
export {openApp} from './openApp';
