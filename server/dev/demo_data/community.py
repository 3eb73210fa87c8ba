def load_community_demo_data() -> None:
    pass
