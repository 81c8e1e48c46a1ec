from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_simultaneously(*actions):
    """Starts the actions together, one thread each, and returns their results in order."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
