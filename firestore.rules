rules_version = '2';

// Anything that is not allowed here is denied. Cloud Functions and the admin command bypass these
// rules, and are the only writers of entitlements and roles.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasProAccess() {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(request.auth.uid));
      return entitlement != null
        && entitlement.data.tier == 'pro'
        && request.time.toMillis() < entitlement.data.expiresAt;
    }

    function isInstructor() {
      return request.auth != null
        && get(/databases/$(database)/documents/roles/$(request.auth.uid)).data.isInstructor == true;
    }

    match /entitlements/{uid} {
      allow get: if isUser(uid);
    }

    match /roles/{uid} {
      allow get: if isUser(uid);
    }

    match /users/{uid}/{recordType}/{recordId} {
      function isRecordType() {
        return recordType in [
          'profiles', 'promotions', 'weeklyGoalChanges', 'customTechniques', 'partners',
          'sessions', 'techniqueTags', 'rounds', 'notes', 'tournaments', 'matches', 'injuries',
          'gamePlans', 'videoLinks', 'issues'
        ];
      }

      function isValidRecord(data) {
        return data.keys().hasOnly(
            ['schemaVersion', 'updatedAt', 'updatedBy', 'deleted', 'content', 'syncedAt'])
          && data.schemaVersion is int
          && data.updatedAt is int
          && data.updatedAt <= request.time.toMillis() + 5 * 60 * 1000
          && data.updatedBy is string
          && data.syncedAt == request.time
          && data.deleted is bool
          && (data.deleted ? data.content == null : data.content.id == recordId);
      }

      function canWriteRecord() {
        return isUser(uid)
          && isRecordType()
          && isValidRecord(request.resource.data)
          && hasProAccess();
      }

      allow read: if isUser(uid);
      allow create: if canWriteRecord();
      allow update: if canWriteRecord()
        && request.resource.data.updatedAt >= resource.data.updatedAt
        && request.resource.data.schemaVersion >= resource.data.schemaVersion;
    }

    match /clubClasses/{code} {
      function isText(value, minLength, maxLength) {
        return value is string && value.size() >= minLength && value.size() <= maxLength;
      }

      function isValidClass(data) {
        return data.keys().hasOnly([
            'ownerUid', 'clubName', 'startsAt', 'timeZone', 'durationMin', 'kind', 'format',
            'instructorNotes', 'techniqueKeys'
          ])
          && isUser(data.ownerUid)
          && isText(data.clubName, 1, 80)
          && data.startsAt is int && data.startsAt >= 0
          && isText(data.timeZone, 1, 64)
          && data.durationMin is int && data.durationMin >= 5 && data.durationMin <= 480
          && data.kind in ['gi', 'nogi']
          && data.format in ['class', 'openmat']
          && isText(data.instructorNotes, 0, 5000)
          && data.techniqueKeys is list && data.techniqueKeys.size() <= 30;
      }

      function isOwnClass() {
        return isUser(resource.data.ownerUid) && isInstructor();
      }

      allow get: if true;
      allow list: if isOwnClass();
      allow create: if isInstructor()
        && code.matches('[2-9A-HJKMNP-Z]{6}')
        && isValidClass(request.resource.data);
      // A deleted class is an empty document. It has no owner, so its code is never reused.
      allow update: if isOwnClass()
        && (request.resource.data.size() == 0 || isValidClass(request.resource.data));
    }
  }
}
