def load_partners_demo_data() -> None:
    pass
