// Loading the app takes longer than all of these together, so they share one file.
import './app/screens';
import './app/sheets';
import './app/device';
