/**
 * Makes the players' edits, and remembers which must survive. Each edit appends its own id to the record's body.
 * An edit is acknowledged once the device has stored it.
 */
export function createWorkload() {
    const namespacesByEditId = new Map();
    const deletedEditIds = new Set();
    let editCount = 0;

    function selectRecordId(device, selector) {
        const summaries = [...device.getStore().summariesById.getValue().values()].filter(({deleted}) => !deleted);
        return summaries[selector % summaries.length]?.id ?? 'absent';
    }

    return {
        namespacesByEditId,
        deletedEditIds,

        async createRecord(device, selector) {
            const {namespace} = device.getStore();
            const editId = ++editCount;
            await device.createRecord({editIds: [editId]}, selector % 3 === 0 ? 'collectionItem' : 'game');
            namespacesByEditId.set(editId, namespace);
        },

        async editRecord(device, selector) {
            const store = device.getStore();
            let editId = null;
            await store.editRecord(selectRecordId(device, selector), (body) => {
                editId = ++editCount;
                return {editIds: [...body.editIds, editId], notes: ''};
            });
            if (editId) {
                namespacesByEditId.set(editId, store.namespace);
            }
        },

        /** Makes the record invalid until its next edit. */
        corruptRecord: (device, selector) => device.editRecord(selectRecordId(device, selector), {notes: '\0'}),

        deleteRecord: (device, selector) =>
            device.getStore().editRecord(selectRecordId(device, selector), (body) => {
                body.editIds.forEach((editId) => deletedEditIds.add(editId));
                return null;
            }),
    };
}
