from tests.support.pulses import request_pulse, submit_pulse


def test_request_updates_the_recipient(org, runtime):
    request_pulse(org.manager, org.report)

    assert runtime.dispatcher.get_recipient_ids("pulse:updated") == {org.report.id}


def test_submission_updates_the_pair_only(org, runtime):
    pulse = request_pulse(org.manager, org.report)
    runtime.dispatcher.messages.clear()

    submit_pulse(org.report, pulse)

    assert runtime.dispatcher.get_recipient_ids("pulse:updated") == {org.manager.id, org.report.id}
