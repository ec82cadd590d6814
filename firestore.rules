rules_version = '2';

// Clients write their own profile, their own drafts and the read flag of their own inbox.
// Cloud Functions write everything else. A collection without a match below is closed to clients.
// The limits repeat domain/limits.ts, and the enumerations repeat domain/catalog.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity

    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function getProfile() {
      return get(getProfilePath()).data;
    }

    // An ID token outlives its revocation by up to an hour, so the profile records which logins still count.
    function isSessionValid(profile) {
      return profile.deletionRequestedAt == null && request.auth.token.auth_time >= profile.sessionsValidAfter;
    }

    function isMember() {
      return request.auth != null && isSessionValid(getProfile());
    }

    // Includes a user who has not completed Profile Setup.
    function isSignedIn() {
      return request.auth != null && (!exists(getProfilePath()) || isMember());
    }

    function isUser(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function hasRole(role) {
      return isMember() && getProfile().role == role;
    }

    // Projects

    function getProjectPath(projectId) {
      return /databases/$(database)/documents/projects/$(projectId);
    }

    function isVisibleToRep(project) {
      return hasRole('rep')
        && project.status == 'open'
        && project.categories.hasAny(getProfile().categories)
        && !exists(/databases/$(database)/documents/blocks/$(project.designerId + '_' + request.auth.uid));
    }

    function isOwnDraft(project) {
      return project.designerId == request.auth.uid && project.status == 'draft';
    }

    // Values

    function getCategories() {
      return [
        'tile', 'sanitaryware', 'flooring', 'paint', 'ceiling', 'wallcovering', 'lighting', 'stone', 'wood', 'other'
      ];
    }

    function getRegions() {
      return [
        'seoul', 'busan', 'daegu', 'incheon', 'daejeon', 'ulsan', 'sejong', 'gyeonggi', 'gangwon', 'chungbuk',
        'chungnam', 'jeonbuk', 'jeonnam-gwangju', 'gyeongbuk', 'gyeongnam', 'jeju'
      ];
    }

    function getIdPattern() {
      return '[A-Za-z0-9][A-Za-z0-9_-]{0,127}';
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 80) && value.trim() != '';
    }

    function isSubset(values, allowedValues) {
      return values is list && values.hasOnly(allowedValues) && values.toSet().size() == values.size();
    }

    // Rules have no loops, so the items are joined into lines and matched with one expression.
    // Splitting the lines again proves that every item is a string without a line break.
    function isTextList(values, maxCount, itemPattern) {
      return values is list && (values.size() == 0 || (
        values.size() <= maxCount
        && values.join('\n').split('\n') == values
        && values.join('\n').matches(itemPattern + '(\n' + itemPattern + ')*')
      ));
    }

    function isOptionalInteger(value, minValue, maxValue) {
      return value == null || (value is int && value >= minValue && value <= maxValue);
    }

    function isOptionalDate(value) {
      return value == null || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isProjectFile(path, projectId) {
      return path.matches(
        'users/' + request.auth.uid + '/projects/' + projectId + '/[A-Za-z0-9][A-Za-z0-9_.-]{0,127}'
      );
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // Collections

    match /users/{userId} {
      function isValidProfile(profile) {
        return isName(profile.displayName)
          && isName(profile.company)
          && (profile.phone == null || profile.phone.matches('[+][1-9][0-9]{6,14}'))
          && isSubset(profile.regions, getRegions())
          && profile.regions.size() > 0
          && isSubset(profile.categories, getCategories())
          && (profile.role == 'designer' || profile.categories.size() > 0)
          && isTextList(profile.brandIds, 20, getIdPattern())
          && profile.notifPrefs.keys().hasOnly(
            ['new_project', 'new_proposal', 'like', 'viewed', 'accepted', 'progress', 'recharge']
          )
          && profile.notifPrefs.values().hasOnly([true, false])
          && profile.isDigestEnabled is bool
          && profile.language in ['en', 'ko'];
      }

      allow get: if request.auth != null
        && request.auth.uid == userId
        && (resource == null || isSessionValid(resource.data));
      allow update: if isUser(userId)
        && changesOnly([
          'displayName', 'company', 'phone', 'regions', 'categories', 'brandIds', 'notifPrefs', 'isDigestEnabled',
          'language'
        ])
        && isValidProfile(request.resource.data);
    }

    match /projects/{projectId} {
      // A request may evaluate 1,000 expressions, and this runs ten times. It reads all four fields,
      // so the size excludes any other, and a comparison fails for a value that is not a number.
      function isValidRequirement(value) {
        return value == false || (
          value.size() == 4
          && value.quantity > 0 && value.quantity <= 100000
          && value.unit in ['m2', 'pyeong', 'ea']
          && value.lossPercent >= 0 && value.lossPercent <= 50
          && value.location.matches('.{0,80}')
        );
      }

      // `false` stands for an absent category.
      function areValidRequirements(requirements) {
        return requirements.keys().hasOnly(getCategories())
          && !(false in requirements.values())
          && isValidRequirement(requirements.get('tile', false))
          && isValidRequirement(requirements.get('sanitaryware', false))
          && isValidRequirement(requirements.get('flooring', false))
          && isValidRequirement(requirements.get('paint', false))
          && isValidRequirement(requirements.get('ceiling', false))
          && isValidRequirement(requirements.get('wallcovering', false))
          && isValidRequirement(requirements.get('lighting', false))
          && isValidRequirement(requirements.get('stone', false))
          && isValidRequirement(requirements.get('wood', false))
          && isValidRequirement(requirements.get('other', false));
      }

      // Reads all 18 fields, so the size excludes any other.
      function isValidDraft(draft) {
        return draft.size() == 18
          && projectId.matches(getIdPattern())
          && isOwnDraft(draft)
          && isText(draft.title, 80)
          && (draft.region == null || draft.region in getRegions())
          && isText(draft.areaText, 80)
          && isOptionalInteger(draft.budgetMin, 0, 100000000000)
          && isOptionalInteger(draft.budgetMax, 0, 100000000000)
          && isOptionalDate(draft.startDate)
          && isOptionalDate(draft.endDate)
          && isSubset(draft.categories, getCategories())
          && areValidRequirements(draft.quantityRequirements)
          && isTextList(draft.preferredBrands, 20, '.{1,80}')
          && isText(draft.notes, 2000)
          && (draft.coverPath == null || isProjectFile(draft.coverPath, projectId))
          && draft.mediaCount is int && draft.mediaCount >= 0 && draft.mediaCount <= 20
          && draft.publishedAt == null
          && draft.closedAt == null
          && draft.updatedAt == request.time;
      }

      allow get: if isMember()
        && (resource == null || resource.data.designerId == request.auth.uid || isVisibleToRep(resource.data));
      // Rules are not filters, so no list rule could leave out blocked projects. Reps list `feedIndex`.
      allow list: if isUser(resource.data.designerId);
      allow create: if hasRole('designer') && isValidDraft(request.resource.data);
      allow update: if isMember() && isOwnDraft(resource.data) && isValidDraft(request.resource.data);
      allow delete: if hasRole('designer') && (resource == null || isOwnDraft(resource.data));
    }

    match /media/{mediaId} {
      // Reads all 10 fields, so the size excludes any other. Rules cannot count documents, so the id
      // holds the order, which limits a project to 20.
      function isValidMedia(media) {
        return media.size() == 10
          && media.designerId == request.auth.uid
          && media.order is int && media.order >= 0 && media.order < 20
          && mediaId == media.projectId + '_' + string(media.order)
          && media.kind in ['perspective', 'floorplan', 'photo']
          && (media.mime == 'image/jpeg' || (media.mime == 'application/pdf' && media.kind == 'floorplan'))
          && isProjectFile(media.storagePath, media.projectId)
          && (media.thumbnailPath == null || isProjectFile(media.thumbnailPath, media.projectId))
          && isOptionalInteger(media.width, 1, 100000)
          && isOptionalInteger(media.height, 1, 100000)
          && (media.fileName == null || isText(media.fileName, 255));
      }

      // Judged after the write, because one batch creates or deletes a draft together with its media.
      function belongsToOwnDraft(media) {
        return isOwnDraft(getAfter(getProjectPath(media.projectId)).data);
      }

      function isDeletable(media) {
        return media.designerId == request.auth.uid
          && (!existsAfter(getProjectPath(media.projectId)) || belongsToOwnDraft(media));
      }

      allow get: if hasRole('designer') && resource == null;
      allow read: if hasRole('designer') && resource.data.designerId == request.auth.uid;
      allow read: if hasRole('rep') && isVisibleToRep(get(getProjectPath(resource.data.projectId)).data);
      allow create, update: if isMember()
        && belongsToOwnDraft(request.resource.data)
        && isValidMedia(request.resource.data);
      allow delete: if hasRole('designer') && (resource == null || isDeletable(resource.data));
    }

    match /projectStats/{projectId} {
      allow get: if isMember() && (
        resource == null
        || resource.data.designerId == request.auth.uid
        || isVisibleToRep(get(getProjectPath(projectId)).data)
      );
      allow list: if isUser(resource.data.designerId);
    }

    match /feedIndex/{projectId} {
      allow read: if hasRole('rep');
    }

    match /proposals/{proposalId} {
      allow get: if isMember() && resource == null;
      allow read: if isUser(resource.data.repId);
      allow read: if isUser(resource.data.designerId)
        && resource.data.hiddenByBlock == false
        && resource.data.status in ['sent', 'viewed', 'liked', 'accepted'];
    }

    match /blocks/{blockId} {
      // Judged by the id, so that a third party cannot tell a missing block from an existing one.
      allow get: if isMember()
        && resource == null
        && blockId.matches(request.auth.uid + '_.+|.+_' + request.auth.uid);
      allow read: if isUser(resource.data.designerId);
      allow read: if isUser(resource.data.repId);
    }

    match /wallets/{repId} {
      allow get: if isUser(repId);
    }

    match /ledger/{entryId} {
      allow read: if isUser(resource.data.repId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /brands/{brandId} {
      allow read: if isSignedIn();
    }

    match /settings/marketplace {
      allow get: if isSignedIn();
    }
  }
}
