import omit from 'lodash/omit'
import { addLink, updateLinks } from '../../src/store/links/thunks'
import { addWin, updateWins } from '../../src/store/wins/thunks'
import { linkFactory, winFactory } from '../test-data/records'

export const getLabel = record => record.item ?? record.title

/** The app's thunks for wins and for links, with one signature. */
export const RECORD_KINDS = {
    wins: {
        addRecord: item => addWin(omit(winFactory.build({ item }), 'id')),
        updateRecord: (id, item, deleted) =>
            updateWins([id], { item, deleted }),
    },
    links: {
        addRecord: title => addLink(omit(linkFactory.build({ title }), 'id')),
        updateRecord: (id, title, deleted) =>
            updateLinks([id], { title, deleted }),
    },
}
