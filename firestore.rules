rules_version = '2';

// The field rules mirror src/domain/recordSchemas.ts and src/domain/limits.ts.
// Only the six record collections are matched, and only with their known fields, so a client cannot store a plan,
// an entitlement or a role anywhere.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value is string && value.matches('(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isTime(value) {
      return isIntegerInRange(value, 0, 253402300799999);
    }

    // maxLength is in code points. size() counts an emoji twice, so each code point is first replaced by one letter.
    function isText(value, maxLength) {
      return value is string
        && (value.size() <= maxLength
          || (value.size() <= 2 * maxLength && value.replace('(?s).', 'x').size() <= maxLength));
    }

    function hasExactFields(data, fields) {
      return data.keys().toSet() == fields.concat(['id', 'updatedAt', 'deletedAt', 'syncedAt']).toSet();
    }

    function isProject(data) {
      return hasExactFields(data, ['title', 'category', 'status', 'coverPhotoId', 'nextStep', 'createdAt'])
        && isText(data.title, 80) && data.title != ''
        && (data.category == null || isText(data.category, 40))
        && data.status in ['active', 'archived']
        && (data.coverPhotoId == null || isId(data.coverPhotoId))
        && (data.nextStep == null || isText(data.nextStep, 500))
        && isTime(data.createdAt);
    }

    function isSession(data) {
      return hasExactFields(data,
          ['projectId', 'startedAt', 'endedAt', 'utcOffsetMin', 'durationSec', 'notes', 'state', 'source'])
        && isId(data.projectId)
        && isTime(data.startedAt)
        && (data.endedAt == null || isTime(data.endedAt))
        && isIntegerInRange(data.utcOffsetMin, -840, 840)
        && isIntegerInRange(data.durationSec, 0, 86400)
        && isText(data.notes, 2000)
        && data.state in ['draft', 'saved']
        && data.source in ['manual', 'voice'];
    }

    function isPhoto(data) {
      return hasExactFields(data, ['sessionId', 'caption', 'width', 'height', 'order'])
        && isId(data.sessionId)
        && (data.caption == null || isText(data.caption, 300))
        && data.width is int && data.width > 0
        && data.height is int && data.height > 0
        && data.order is int && data.order >= 0;
    }

    function isMaterialUse(data) {
      return hasExactFields(data, ['sessionId', 'materialName', 'quantity', 'unit'])
        && isId(data.sessionId)
        && isText(data.materialName, 120) && data.materialName != ''
        && (data.quantity == null || (data.quantity is number && data.quantity >= 0 && data.quantity <= 1000000000))
        && (data.unit == null || isText(data.unit, 24));
    }

    function isIssue(data) {
      return hasExactFields(data, ['sessionId', 'text', 'status', 'resolvedAt'])
        && isId(data.sessionId)
        && isText(data.text, 500) && data.text != ''
        && data.status in ['open', 'resolved']
        && (data.resolvedAt == null || isTime(data.resolvedAt));
    }

    function isNextStep(data) {
      return hasExactFields(data, ['projectId', 'text', 'done', 'createdAt'])
        && isId(data.projectId)
        && isText(data.text, 500)
        && data.done is bool
        && isTime(data.createdAt);
    }

    match /users/{uid}/{collectionName}/{id} {
      function isOwnCollection() {
        return request.auth != null
          && request.auth.uid == uid
          && collectionName in ['projects', 'sessions', 'photos', 'materialUses', 'issues', 'nextSteps'];
      }

      function isValidRecord(data) {
        return isId(id) && data.id == id
          && isTime(data.updatedAt)
          && (data.deletedAt == null || isTime(data.deletedAt))
          && data.syncedAt == request.time
          && ((collectionName == 'projects' && isProject(data))
            || (collectionName == 'sessions' && isSession(data))
            || (collectionName == 'photos' && isPhoto(data))
            || (collectionName == 'materialUses' && isMaterialUse(data))
            || (collectionName == 'issues' && isIssue(data))
            || (collectionName == 'nextSteps' && isNextStep(data)));
      }

      // Only "Delete account" deletes documents. Deleting a record is an update that sets deletedAt.
      allow read, delete: if isOwnCollection();
      allow create: if isOwnCollection() && isValidRecord(request.resource.data);
      // A write that was queued offline must not replace a newer version.
      allow update: if isOwnCollection()
        && isValidRecord(request.resource.data)
        && request.resource.data.updatedAt > resource.data.updatedAt;
    }
  }
}
