/** An event emitted with no listener goes to the first subscriber, like the event that launches an app. */
export function createFakeEventSource<Event = void>() {
    const listeners = new Set<(event: Event) => void>()
    const pendingEvents: Event[] = []

    return {
        emit: (event: Event) => {
            if (listeners.size === 0) pendingEvents.push(event)
            for (const listener of listeners) listener(event)
        },
        subscribe: (listener: (event: Event) => void) => {
            listeners.add(listener)
            for (const event of pendingEvents.splice(0)) listener(event)
            return () => {
                listeners.delete(listener)
            }
        },
    }
}
