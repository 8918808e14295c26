import '../web/main';
