def test_worker_logs_contain_no_position_of_pushed_place(deployment, workload):
    workload.contributors[0].contribute_place()
    workload.assert_each_write_applied_once()

    logs = "".join(worker.log_path.read_text() for worker in deployment.workers)

    assert "rolvia.run_job" in logs
    assert "bbox=" not in logs
