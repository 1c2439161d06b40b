import {zSignupRequest} from '@/api/generated/zod.gen';

import {profileSchema} from './profile';
import {getSchemaRange} from './range';

const serverSchema = zSignupRequest.shape.profile.unwrap().unwrap();

it.each(['chairWidthCm', 'maxStepCm', 'parkWidthCm', 'parkLengthCm'] as const)(
  "gives %s the server's range",
  dimension => {
    expect(getSchemaRange(profileSchema.shape[dimension])).toEqual(
      getSchemaRange(serverSchema.shape[dimension]),
    );
  },
);
