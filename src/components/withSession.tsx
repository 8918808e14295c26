import type {ComponentType} from 'react';
import {useRecords} from '../store/recordsStore';
import {sessionIn} from '../store/sessionRecords';
import type {Session} from '../types/records';

/** Hands a screen the session that its route names, for as long as it exists. */
export function withSession<
  Props extends {route: {params: {sessionId: string}}},
>(Inner: ComponentType<Props & {session: Session}>): ComponentType<Props> {
  return function SessionScreen(props) {
    const {sessionId} = props.route.params;
    const session = useRecords(records => sessionIn(records, sessionId));
    return session ? <Inner {...props} session={session} /> : null;
  };
}
