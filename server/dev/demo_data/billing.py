def load_billing_demo_data() -> None:
    pass
