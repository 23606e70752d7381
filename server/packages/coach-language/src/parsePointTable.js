/** The ids of a subject and an object then fit one small integer, which a Map finds faster than a string. */
const MAX_TAG_COUNT = 2 ** 15;

/** Ids start at 1, so no row has this one. */
const UNLISTED_TAG_ID = 0;

function combineTagIds(subjectId, objectId) {
  return subjectId * MAX_TAG_COUNT + objectId;
}

/** Indexes the rows of a scorecard's `pointTable`. A tag is the subject or the object of a row. */
export function parsePointTable({ labels, pointTable }) {
  const idByTag = new Map();
  const rowIndexesByRelation = { has: new Map(), then: new Map(), next: new Map() };
  const pointColumns = labels.map(() => []);

  function assignTagId(tag) {
    if (!idByTag.has(tag)) idByTag.set(tag, idByTag.size + 1);
    return idByTag.get(tag);
  }

  for (const [rowIndex, row] of pointTable.trim().split('\n').entries()) {
    const [subject, relation, object, ...points] = row.split(' ');
    rowIndexesByRelation[relation].set(combineTagIds(assignTagId(subject), assignTagId(object)), rowIndex);
    pointColumns.forEach((column, labelIndex) => column.push(Number(points[labelIndex])));
  }
  if (idByTag.size >= MAX_TAG_COUNT) {
    throw new RangeError(`pointTable has ${idByTag.size} tags: expected fewer than ${MAX_TAG_COUNT}`);
  }

  return {
    /** For each label, the points of every row. */
    pointColumns,
    getTagId: (tag) => idByTag.get(tag) ?? UNLISTED_TAG_ID,
    findRowIndex: (subjectId, relation, objectId) =>
      rowIndexesByRelation[relation].get(combineTagIds(subjectId, objectId)),
  };
}
