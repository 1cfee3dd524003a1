@font-face {
    font-family: Nunito-Regular;
    src: url('../../assets/fonts/Nunito-Regular.ttf');
}
@font-face {
    font-family: Nunito-SemiBold;
    src: url('../../assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
    font-family: Nunito-Bold;
    src: url('../../assets/fonts/Nunito-Bold.ttf');
}
@font-face {
    font-family: Nunito-ExtraBold;
    src: url('../../assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
    font-family: Ionicons;
    src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
    display: grid;
    place-items: center;
    height: 100vh;
    margin: 0;
    background: #cfcac2;
}

#root {
    display: flex;
    width: 100vw;
    height: 100vh;
    overflow: hidden;
}

#dev-panel-button {
    display: none;
    position: fixed;
    top: 16px;
    right: 16px;
    padding: 8px 16px;
}

/* A window wider than a phone shows the app in a phone-sized frame. */
@media (min-width: 500px) {
    #dev-panel-button {
        display: block;
    }

    #root {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 8px solid #1f2a2e;
        border-radius: 28px;
    }
}
